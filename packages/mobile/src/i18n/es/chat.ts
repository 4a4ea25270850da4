import type { chat as source } from '../en/chat';
import type { Translation } from '../types';

export const chat: Translation<typeof source> = {
  title: 'Chat',
  empty: {
    title: 'Saluda a {{name}}',
    message: 'Aquí se ponen de acuerdo: de qué lado de la esquina se ven y cómo reconocerse.',
    closedTitle: 'No hay mensajes',
  },
  notFound: { title: 'Este chat ya no está' },
  readOnly: {
    closed: 'Este chat ya se cerró. Con otra solicitud se abre uno nuevo.',
    formerMember: 'Este chat ya se cerró. Ya no puedes escribirle a esta persona.',
  },
  composer: {
    label: 'Mensaje',
    offline: 'Conéctate para enviar',
    send: 'Enviar',
    tooLong: 'Está muy largo',
  },
  message: {
    label: '{{name}}: {{body}}',
    sending: 'Enviando…',
    failed: 'No se envió',
  },
  scrollToLatest: 'Ir al último mensaje',
  status: {
    pending: 'Pendiente',
    accepted: 'Aceptada',
    declined: 'Rechazada',
    cancelled: 'Se canceló',
    expired: 'Vencida',
    scheduled: 'Apartado',
    live: 'En camino',
    ended: 'Terminado',
  },
  events: {
    dayCount: '{{dayCount}} días',
    countered: {
      me: 'Propusiste otra esquina u hora',
      neighbor: '{{name}} propuso otra esquina u hora',
    },
    accepted: { me: 'Dijiste que sí: {{dates}}', neighbor: '{{name}} dijo que sí: {{dates}}' },
    declined: { me: 'Dijiste que esta vez no', neighbor: '{{name}} no puede esta vez' },
    requestCancelled: 'Se canceló la solicitud',
    requestExpired: 'Venció la solicitud',
    started: { me: 'Saliste · {{time}}', neighbor: '{{name}} salió · {{time}}' },
    ended: 'Terminó el viaje · {{time}}',
    withRideDate: '{{text}} (viaje del {{date}})',
    confirmed: 'Se confirmó el viaje del {{dates}}',
    cancelled: {
      me: 'No vas a poder: {{dates}}',
      neighbor: '{{name}} no va a poder: {{dates}}',
      unknown: 'Se canceló: {{dates}}',
    },
    settled: {
      me: 'Marcaste como pagado {{amount}} del {{dates}}',
      neighbor: '{{name}} marcó como pagado {{amount}} del {{dates}}',
    },
  },
  quickReplies: {
    atIntersection: 'Ya estoy en la esquina',
    inTraffic: 'Hay mucho tráfico',
    runningLate: 'Llego 5 min tarde',
    thanks: '¡Gracias!',
    agree: 'Me parece bien',
    noProblem: 'No hay problema',
    seeYou: 'Hasta la próxima',
    afterRide: { rider: '¡Gracias por el aventón!', driver: '¡Gracias por la compañía!' },
    sent: 'Enviaste: “{{body}}”',
    failed: 'No se envió tu mensaje. Inténtalo de nuevo.',
  },
};
