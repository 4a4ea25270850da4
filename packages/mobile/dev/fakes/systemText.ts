// Text that a phone's operating system supplies. It follows the browser's language, not the app's.
import type { Language } from '../../src/platform';

export const systemLanguage: Language = navigator.language.startsWith('es') ? 'es' : 'en';

export const systemText = {
  en: {
    allow: 'Allow',
    deny: 'Don’t Allow',
    cancel: 'Cancel',
    done: 'Done',
    share: 'Share',
    maps: 'Maps',
    settings: 'Settings',
    location: 'Location',
    notifications: 'Notifications',
    locationPrompt: 'Allow “Esquina” to use your location?',
    notificationsPrompt: 'Allow “Esquina” to send you notifications?',
  },
  es: {
    allow: 'Permitir',
    deny: 'No permitir',
    cancel: 'Cancelar',
    done: 'Listo',
    share: 'Compartir',
    maps: 'Mapas',
    settings: 'Configuración',
    location: 'Ubicación',
    notifications: 'Notificaciones',
    locationPrompt: '¿Permitir que “Esquina” use tu ubicación?',
    notificationsPrompt: '¿Permitir que “Esquina” te envíe notificaciones?',
  },
}[systemLanguage];
