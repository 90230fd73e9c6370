/** Returns a loaded record by id. Throws for an id that was not loaded, which a foreign key rules out. */
export type Lookup<Value> = (id: string) => Value;

export function createLookup<Value extends { id: string }>(
  tableName: string,
  values: Value[],
): Lookup<Value> {
  const valuesById = new Map(values.map(value => [value.id, value]));
  return id => {
    const value = valuesById.get(id);
    if (!value) {
      throw new Error(`Row ${id} of ${tableName} was not loaded`);
    }
    return value;
  };
}
