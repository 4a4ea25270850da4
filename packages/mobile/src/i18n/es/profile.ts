import type { profile as source } from '../en/profile';
import type { Translation } from '../types';

export const profile: Translation<typeof source> = {
  setup: {
    title: 'Crea tu perfil',
    message: 'Así tus vecinos saben con quién van.',
    signedInAs: 'Entraste como {{email}}',
  },
  edit: { title: 'Editar perfil', saved: 'Perfil guardado' },
  notSaved: 'Aún no se guarda. Revisa lo marcado.',
  photo: {
    title: 'Tu foto',
    add: 'Agregar una foto',
    change: 'Cambiar la foto',
    choose: 'Elegir otra foto',
    remove: 'Quitar la foto',
    hint: 'Opcional. Así te reconocen en la esquina.',
    pickFailed: 'No pudimos abrir tus fotos. Inténtalo de nuevo.',
  },
  firstName: { label: 'Nombre', invalidLength: 'Escribe tu nombre, de 2 a 30 caracteres.' },
  home: {
    label: 'Casa',
    placeholder: 'Elige dónde vives',
    hint: 'Los demás solo ven tu vecindario, nunca tu dirección.',
    visibility: 'Los demás ven “{{area}}”',
    required: 'Elige tu dirección o una esquina cercana.',
  },
  language: 'Idioma',
  car: {
    toggle: 'Tengo carro',
    toggleHint: 'Opcional. Para cuando manejes.',
    make: 'Marca',
    model: 'Modelo',
    color: 'Color',
    mpg: 'Millas por galón',
    mpgHint: 'Para dividir la gasolina. Si lo dejas en blanco, usamos 25.',
    licensePlate: 'Placas',
    licensePlateHint: 'Solo las ve quien ya quedó de viajar contigo.',
    seats: 'Lugares que comparto',
  },
};
