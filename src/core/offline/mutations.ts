import type { Lane, QueuedWrite } from './queued-write';
import type { EntityKind, RequestOptions } from '../api';
import type { RouteTarget } from '../features';
import { translate } from '../i18n';

export interface Identified {
  id: string;
}

/** What a feature declares to make a write queueable. `Input` must survive `JSON.stringify`. */
export interface MutationDefinition<Item extends Identified, Input> {
  /** Stored with each queued write: never rename it, and keep accepting its earlier inputs. */
  name: string;
  entity: EntityKind;
  /** Defaults to `records`. */
  lane?: Lane;
  /** Names of mutations in other lanes that must first be sent for the same record. */
  prerequisiteNames?: string[];
  /** Names of mutations whose refused input this one corrects when a form is saved again. */
  amendedNames?: string[];
  /** When the response is not the record itself, the cache takes the result of `applyChange`. */
  send(recordId: string, input: Input, options: RequestOptions): Promise<unknown>;
  /** Marks a create, and returns the record to show until the server has answered. */
  buildRecord?(input: Input, write: QueuedWrite): Item;
  /**
   * Makes a create a batch. `buildRecord` is then called with each of these ids as
   * `write.recordId`, and `send` resolves to the array of stored records.
   */
  listBatchRecordIds?(input: Input): string[];
  /** Returns `record` with the pending change. The record may already contain that change. */
  applyChange?(record: Item, input: Input, write: QueuedWrite): Item;
  /** Says in the user's words what the write does, such as "Marked done". */
  describe(input: Input): string;
  /** The form in which a refused write is corrected. */
  getEditRoute?(recordId: string): RouteTarget;
  /** Releases what `input` holds, such as a local file, after the write left the queue. */
  releaseInput?(input: Input): void;
}

export type AnyMutation = MutationDefinition<Identified, unknown>;

const mutationsByName = new Map<string, AnyMutation>();

/** Registers `mutation`, so that stored writes find it by name after a restart. */
export function defineMutation<Item extends Identified, Input>(
  mutation: MutationDefinition<Item, Input>,
): MutationDefinition<Item, Input> {
  mutationsByName.set(mutation.name, mutation);
  return mutation;
}

export function findMutation(name: string): AnyMutation | undefined {
  return mutationsByName.get(name);
}

export function listMutationNames(): string[] {
  return [...mutationsByName.keys()];
}

interface RecordMutationOptions<Item, NewItem, Changes> {
  entity: EntityKind;
  create(body: NewItem, options: RequestOptions): Promise<Item>;
  update(id: string, changes: Changes, options: RequestOptions): Promise<Item>;
  remove(id: string, options: RequestOptions): Promise<unknown>;
  buildRecord(body: NewItem, write: QueuedWrite): Item;
  /** The fields of a removed record, such as `{ deleted: true }`. */
  removedFields: Partial<Item>;
  /** Replaces the default, which merges the changed fields. */
  applyChanges?(record: Item, changes: Changes, write: QueuedWrite): Item;
  describeChanges?(changes: Changes): string | undefined;
  getEditRoute?(recordId: string): RouteTarget;
}

/** Defines the create, update and remove mutations of a REST resource. */
export function defineRecordMutations<
  Item extends Identified,
  NewItem extends { id?: string | null },
  Changes extends object,
>(options: RecordMutationOptions<Item, NewItem, Changes>) {
  const { entity, getEditRoute } = options;
  return {
    create: defineMutation<Item, NewItem>({
      name: `${entity}.create`,
      entity,
      send: (id, body, request) => options.create({ ...body, id }, request),
      buildRecord: options.buildRecord,
      describe: () => translate('writes.added'),
      getEditRoute,
    }),
    update: defineMutation<Item, Changes>({
      name: `${entity}.update`,
      entity,
      amendedNames: [`${entity}.create`, `${entity}.update`],
      send: options.update,
      applyChange: options.applyChanges ?? ((record, changes) => ({ ...record, ...changes })),
      describe: (changes) => options.describeChanges?.(changes) ?? translate('writes.edited'),
      getEditRoute,
    }),
    remove: defineMutation<Item, null>({
      name: `${entity}.remove`,
      entity,
      send: (id, _, request) => options.remove(id, request),
      applyChange: (record) => ({ ...record, ...options.removedFields }),
      describe: () => translate('writes.removed'),
    }),
  };
}

/** The fields that the server sets on every new record, for `buildRecord`. */
export function getRecordIdentity(write: QueuedWrite) {
  return { id: write.recordId, companyId: write.companyId, createdAt: write.occurredAt };
}
