import type { settings as source } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof source> = {
  editProfile: 'Editar perfil',
  language: 'Idioma',
  appearance: { title: 'Apariencia', system: 'Automática', light: 'Clara', dark: 'Oscura' },
  fuelPrice: {
    title: 'Gasolina',
    value: '{{price}} / galón',
    heading: '¿A cómo pagas el galón?',
    message: 'Cuando tú manejas, usamos tu precio para dividir la gasolina.',
    label: 'Precio por galón',
    hint: 'De $1 a $15.',
    required: 'Escribe un precio, como 4.80.',
    notice: 'Los viajes que ya apartaste se quedan con su precio.',
    saved: 'Precio guardado',
  },
  notifications: {
    title: 'Notificaciones',
    permissionDenied: 'Este teléfono tiene las notificaciones desactivadas.',
    turnOn: 'Activar',
    openSettingsFailed:
      'Abre la configuración de tu teléfono y activa las notificaciones de Esquina.',
    types: {
      match: 'Alguien va por mi rumbo',
      request: 'Solicitudes de viaje',
      response: 'Me dicen que sí o que no pueden',
      message: 'Mensajes',
      setoff: 'Ya vienen por mí',
      settled: 'Marcado como pagado',
    },
    email: 'Avisarme por correo',
    emailHint: 'Si no te llega una notificación',
  },
  safety: 'Seguridad',
  account: 'Cuenta',
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Tus notificaciones ya no van a llegar a este teléfono. Tus rutas y viajes siguen igual.',
  },
  deletion: {
    action: 'Eliminar cuenta',
    heading: 'Antes de irte',
    message: 'Si eliminas tu cuenta, no hay vuelta atrás.',
    unsettledTitle: 'Cuentas pendientes',
    unsettled_one: 'Tienes {{count}} viaje sin pagar. Si puedes, ponte a mano primero.',
    unsettled_other: 'Tienes {{count}} viajes sin pagar. Si puedes, ponte a mano primero.',
    unsettledUnknown:
      'No pudimos revisar si hay viajes sin pagar. Si tienes alguno, ponte a mano primero.',
    debit: 'Le debes {{amount}}',
    credit: 'Te debe {{amount}}',
    even: 'Están a mano',
    consequencesTitle: 'Qué va a pasar',
    rides: 'Se cancelan tus próximos viajes',
    ridesDetail:
      'También las solicitudes pendientes, y se termina el viaje en curso. Les avisamos a tus vecinos.',
    data: 'Se borran tus datos',
    dataDetail: 'Tu perfil, foto, correo, rutas y mensajes.',
    history: 'Apareces como “Exmiembro”',
    historyDetail: 'Tus vecinos conservan los viajes que hicieron contigo y los montos.',
    confirmTitle: '¿Eliminar tu cuenta?',
    confirmMessage: 'Tu perfil, tus rutas y tus mensajes se borran para siempre.',
    cancelledRides_one: 'Se cancela {{count}} viaje.',
    cancelledRides_other: 'Se cancelan {{count}} viajes.',
    cancelledRidesUnknown: 'Se cancelan todos tus próximos viajes.',
    done: 'Eliminamos tu cuenta',
  },
  version: 'Esquina {{version}}',
};
