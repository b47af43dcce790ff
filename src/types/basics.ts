export const REGIONS = ['africa', 'asia', 'europe', 'latin-america', 'middle-east', 'north-america', 'oceania'] as const

export const CATEGORIES = ['World', 'Business', 'Tech', 'Sports', 'Entertainment', 'Science', 'Health'] as const

export const SCOPES = ['global', 'region', 'country'] as const

export type Region = (typeof REGIONS)[number]

export type Category = (typeof CATEGORIES)[number]

export type CategoryFilter = Category | 'All'

export type Scope = (typeof SCOPES)[number]

/** Milliseconds since the epoch, so that a change of time zone alters nothing. */
export type Time = number
