import type {
  EntityKind,
  PageOf,
  PageRequest,
  Permission,
  RefreshTopic,
  RequestOptions,
} from '../api';
import type { Identified } from '../offline/mutations';

/** What a live event or an acknowledged write invalidates. */
export type Topic = EntityKind | RefreshTopic;

interface BaseDefinition<Params> {
  /** Unique, and part of the cache key. Change it when the shape of the data changes. */
  name: string;
  /** Without it the query does not run, and its cached data is dropped. */
  permission?: Permission;
  /** Topics that invalidate the query, besides its own `entity`; `all` means every entity. */
  topics?: Topic[] | 'all';
  /** Fetched with these parameters after sign-in and on each reconnect, and evicted last. */
  prefetch?: Params[];
  /** Defaults to true. Return false for results that are useless offline, such as a search. */
  shouldPersist?(params: Params): boolean;
}

interface ListOptions<Item, Params> {
  /** Pending writes to this entity are applied on top of the list. */
  entity?: EntityKind;
  fetchPage(params: Params, page: PageRequest, options: RequestOptions): Promise<PageOf<Item>>;
  /** Whether a record that changed on this device belongs in the list. */
  includesRecord?(record: Item, params: Params): boolean;
}

/** Any response, such as a summary or a chart. */
export interface ValueQuery<Data, Params> extends BaseDefinition<Params> {
  kind: 'value';
  fetch(params: Params, options: RequestOptions): Promise<Data>;
}

/** One record by id. Until it has loaded, a copy from any cached list of `entity` is shown. */
export interface RecordQuery<Item> extends BaseDefinition<string> {
  kind: 'record';
  entity: EntityKind;
  fetch(id: string, options: RequestOptions): Promise<Item>;
}

/** A list that is cached whole and filtered on the device. */
export interface CollectionQuery<Item, Params>
  extends BaseDefinition<Params>, ListOptions<Item, Params> {
  kind: 'collection';
  compareRecords?(left: Item, right: Item): number;
}

/** A list that loads further pages on scrolling. */
export interface PagedQuery<Item, Params>
  extends BaseDefinition<Params>, ListOptions<Item, Params> {
  kind: 'paged';
}

export type AnyQuery =
  | ValueQuery<unknown, unknown>
  | RecordQuery<Identified>
  | CollectionQuery<Identified, unknown>
  | PagedQuery<Identified, unknown>;

const definitionsByName = new Map<string, AnyQuery>();

/** Registers `definition`, so that restored cache entries find it by name. */
function registerQuery<Definition extends { name: string }>(definition: Definition): Definition {
  definitionsByName.set(definition.name, definition as Definition & AnyQuery);
  return definition;
}

export function defineValueQuery<Data, Params = void>(
  definition: Omit<ValueQuery<Data, Params>, 'kind'>,
): ValueQuery<Data, Params> {
  return registerQuery({ ...definition, kind: 'value' });
}

export function defineRecordQuery<Item extends Identified>(
  definition: Omit<RecordQuery<Item>, 'kind'>,
): RecordQuery<Item> {
  return registerQuery({ ...definition, kind: 'record' });
}

export function defineCollectionQuery<Item extends Identified, Params = void>(
  definition: Omit<CollectionQuery<Item, Params>, 'kind'>,
): CollectionQuery<Item, Params> {
  return registerQuery({ ...definition, kind: 'collection' });
}

export function definePagedQuery<Item extends Identified, Params = void>(
  definition: Omit<PagedQuery<Item, Params>, 'kind'>,
): PagedQuery<Item, Params> {
  return registerQuery({ ...definition, kind: 'paged' });
}

export function findQueryDefinition(name: string): AnyQuery | undefined {
  return definitionsByName.get(name);
}

export function listQueryDefinitions(): AnyQuery[] {
  return [...definitionsByName.values()];
}

export function getQueryEntity(definition: AnyQuery): EntityKind | undefined {
  return definition.kind === 'value' ? undefined : definition.entity;
}
