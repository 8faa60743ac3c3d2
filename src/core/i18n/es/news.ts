import type { news as english } from '../en/news';

export const news: typeof english = {};
