import type { places as source } from '../en/places';
import type { Translation } from '../types';

export const places: Translation<typeof source> = {
  titles: {
    home: '¿Dónde vives?',
    origin: '¿De dónde sales?',
    destination: '¿A dónde vas?',
    meeting: '¿Dónde se ven?',
    dropOff: '¿Dónde es la bajada?',
  },
  search: {
    label: 'Buscar un lugar',
    placeholder: { address: 'Dirección o esquina', intersection: 'Dos calles o un lugar' },
    clear: 'Borrar la búsqueda',
    results: 'Resultados',
    resultCount_one: '{{count}} resultado',
    resultCount_other: '{{count}} resultados',
    emptyTitle: 'No dimos con ese lugar',
    emptyMessage:
      'Prueba con la esquina más cercana, como “Sunset y Alvarado”, o agrega la ciudad o el código postal.',
    streetHint: 'Ahora agrega la calle, como en “200 N Spring St”.',
    tip: {
      address: 'Escríbelo como lo dirías: “York y Figueroa”, “200 N Spring St”, “UCLA” o “90042”.',
      intersection: 'Prueba con “York y Figueroa”. La otra persona va a ver la esquina que elijas.',
    },
  },
  home: 'Casa',
  work: 'Trabajo',
  chooseOnMap: 'Elegir en el mapa',
  recent: 'Recientes',
  clearRecent: 'Borrar',
  precision: {
    address: 'Dirección',
    intersection: 'Esquina',
    landmark: 'Lugar conocido',
    street: 'Calle',
    area: 'Zona',
    zip: 'Código postal',
  },
  approximate: 'Aproximado',
  needsPin: 'Falta\u00A0marcar',
  outside: {
    title: 'Todavía no llegamos aquí',
    message: 'Por ahora solo estamos en el condado de Los Ángeles.',
  },
  pin: {
    mapLabel: 'Mapa. Arrástralo para mover el marcador.',
    hints: {
      confirm: 'Este punto es aproximado. Si no es ahí, mueve el mapa.',
      address: 'Mueve el mapa para marcar el punto exacto.',
      intersection: 'Mueve el mapa y marca una esquina donde se pueda parar un carro.',
    },
    unplacedTitle: 'Mueve el mapa',
    unplacedMessage: 'Te decimos qué esquina queda cerca.',
    unnamed: 'Punto en {{area}}',
    near: 'Cerca de {{intersection}}',
    errorTitle: 'No pudimos ubicar este punto',
    confirm: { address: 'Usar este lugar', intersection: 'Usar esta esquina' },
    selectNearest: 'Usar {{intersection}}',
  },
};
