import type { safety as source } from '../en/safety';
import type { Translation } from '../types';

export const safety: Translation<typeof source> = {
  block: {
    action: 'Bloquear a {{name}}',
    title: '¿Bloquear a {{name}}?',
    message:
      'Se cancelan las solicitudes y los viajes entre ustedes, se deja de compartir la ubicación y se cierra el chat. Ya no verás sus rutas ni verá las tuyas. No le avisamos a {{name}} del bloqueo.',
    confirm: 'Bloquear',
    done: 'Bloqueaste a {{name}}',
  },
  unblock: {
    action: 'Desbloquear a {{name}}',
    title: '¿Desbloquear a {{name}}?',
    message:
      'Van a poder ver sus rutas y enviarse solicitudes otra vez. Los viajes cancelados siguen cancelados.',
    confirm: 'Desbloquear',
    done: 'Desbloqueaste a {{name}}',
  },
  blocked: {
    title: 'Vecinos bloqueados',
    notice: 'No ves sus rutas, no ven las tuyas y no te pueden escribir. No les avisamos.',
    since: 'Desde el {{date}}',
    report: 'Reportar',
    emptyTitle: 'No has bloqueado a nadie',
    emptyMessage:
      'Puedes bloquear o reportar a alguien desde el menú de su ruta, solicitud, viaje o chat.',
  },
  report: {
    action: 'Reportar a {{name}}',
    unnamedNeighbor: 'esta persona',
    heading: '¿Qué pasó?',
    message: 'Esto solo lo ve el equipo de Esquina. No le avisamos a {{name}}.',
    emergency: 'Si estás en peligro, llama al 911.',
    reasons: {
      unsafe_driving: 'Manejó de forma peligrosa',
      harassment: 'Acoso o amenazas',
      no_show: 'Nunca llegó',
      overcharging: 'Quiso cobrar de más',
      fake_profile: 'No era quien decía ser',
      other: 'Otra cosa',
    },
    reasonRequired: 'Elige qué pasó.',
    details: 'Detalles',
    detailsPlaceholder: '¿Cuándo fue y qué debemos saber?',
    detailsRequired: 'Cuéntanos en pocas palabras qué pasó.',
    send: 'Enviar reporte',
    sentTitle: 'Gracias por avisarnos',
    sentMessageUnnamed: 'Lo vamos a revisar.',
    sentMessageBlocked: 'Lo vamos a revisar. Tu bloqueo a {{name}} sigue activo.',
    sentMessage:
      'Lo vamos a revisar. Si ya no quieres tener contacto, también puedes bloquear a {{name}}.',
  },
};
