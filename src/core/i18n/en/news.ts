export const news = {
  title: 'News',
  latest: 'Latest',
  showOlder: 'Show older news',
  more: 'More news',
  empty: {
    title: 'No news yet',
    message: 'The city has not published any news.',
    action: 'Check again',
  },
  missing: {
    title: 'Story not found',
    message: 'The city may have removed it.',
    action: 'See all news',
  },
};
