import type { notifications as source } from '../en/notifications';
import type { Translation } from '../types';

export const notifications: Translation<typeof source> = {
  banner: { label: 'Notificación nueva', dismiss: 'Quitar notificación' },
  matchSummary: {
    title: '{{matchCount}} rutas nuevas van por tu rumbo',
    body: 'Mira de quiénes son y elige con quién irte.',
  },
  permission: {
    title: '¿Quieres que te avisemos?',
    message:
      'Te decimos cuando alguien vaya por tu rumbo, te responda o ya venga en camino, y te recordamos cada viaje.',
  },
  reminder: {
    channelName: 'Recordatorios de viaje',
    title: 'Se acerca tu viaje con {{names}}',
    meeting: '{{intersection}} · {{time}}',
    firstMeeting: 'Primera esquina: {{intersection}} · {{time}}',
  },
};
