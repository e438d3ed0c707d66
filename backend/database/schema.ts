export * from './tables/alerts';
export * from './tables/going';
export * from './tables/moderation';
export * from './tables/nights';
export * from './tables/people';
export * from './tables/places';
export * from './tables/site';
