import type { savedPlaces as english } from '../en/saved-places';

export const savedPlaces: typeof english = {
  title: 'Mis lugares',
  kinds: { home: 'Casa', work: 'Trabajo', other: 'Otro' },
  add: 'Agregar un lugar',
  pick: { home: '¿Dónde vives?', work: '¿Dónde trabajas?', other: '¿Qué lugar?' },
  setAddress: 'Agregar',
  privacy: 'Tus lugares quedan solo en este teléfono.',
  planHint: 'Planea un viaje a este lugar',
  edit: 'Editar {{title}}',
  save: 'Guardar lugar',
  saveNamed: 'Guardar {{name}}',
  saved: 'Se guardó {{title}}.',
  deleted: 'Se eliminó {{title}}.',
  form: {
    editTitle: 'Editar lugar',
    changePlaceHint: 'Elige otra dirección',
    kind: 'Guardar como',
    label: 'Nombre',
    labelPlaceholder: 'Gimnasio, escuela, mamá',
    labelRequired: 'Escribe un nombre.',
    delete: 'Eliminar lugar',
  },
  replace: {
    title: '¿Reemplazar {{title}}?',
    message: 'Ya guardaste {{name}} como {{title}}.',
    confirm: 'Reemplazar',
  },
  remove: { title: '¿Eliminar {{title}}?', confirm: 'Eliminar' },
};
