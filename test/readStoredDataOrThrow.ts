import type { Repository } from '../src/storage/repository';
import type { StoredData } from '../src/storage/storedData';

export async function readStoredDataOrThrow(repository: Repository): Promise<StoredData> {
  const result = await repository.readStoredData();
  if (!result.ok) throw result.error;
  return result.value;
}
