import type { auth as source } from '../en/auth';
import type { Translation } from '../types';

export const auth: Translation<typeof source> = {
  language: 'Idioma',
  headline: 'Tus vecinos van por tu rumbo.',
  benefits: {
    consent: 'Los dos eligen con quién viajar',
    intersection: 'Se ven en una esquina cercana',
    costSplit: 'Dividen la gasolina, nada más',
  },
  signIn: 'Iniciar sesión',
  signOut: 'Cerrar sesión',
  signInFailed: 'No pudimos iniciar tu sesión. Inténtalo de nuevo.',
  sessionExpired: 'Tu sesión se cerró. Vuelve a entrar para continuar.',
  serviceArea: 'Para rutas en el condado de Los Ángeles',
};
