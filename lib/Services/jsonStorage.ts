import type {Logger} from '../../types/dependencies';
import type {KeyValueStorage} from '../../types/gateways';

export interface JsonEntry<Value> {
  /** Resolves with `null` when the entry is missing or corrupt. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
}

export function createJsonEntry<Value>(
  storage: KeyValueStorage,
  key: string,
  logger: Logger,
): JsonEntry<Value> {
  return {
    async read() {
      const json = await storage.getItem(key);
      try {
        return json === null ? null : JSON.parse(json);
      } catch (error) {
        logger.logError(`Storage entry ${key} is not valid JSON`, error);
        return null;
      }
    },
    write: value => storage.setMany({[key]: JSON.stringify(value)}),
  };
}
