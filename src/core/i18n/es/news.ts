import type { news as english } from '../en/news';

export const news: typeof english = {
  title: 'Noticias',
  latest: 'Lo último',
  showOlder: 'Ver noticias anteriores',
  more: 'Más noticias',
  empty: {
    title: 'Aún no hay noticias',
    message: 'La ciudad no publicó ninguna noticia.',
    action: 'Buscar de nuevo',
  },
  missing: {
    title: 'Noticia no encontrada',
    message: 'Puede que la ciudad la haya quitado.',
    action: 'Ver todas las noticias',
  },
};
