/* eslint-disable @typescript-eslint/no-empty-object-type -- each feature augments these interfaces */

/** Route names and their parameters. */
export interface AppRoutes {}

/** Extension point names and the props that their components receive. */
export interface ExtensionPoints {}

/** Feature names and the types of their English catalogs. */
export interface Translations {}
