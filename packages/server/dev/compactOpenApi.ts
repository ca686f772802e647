// Removes what would only add weight to the zod schemas generated for the app.
type Schemas = Record<string, unknown>;

export interface OpenApiDocument {
  paths: unknown;
  components: { schemas: Schemas };
}

function listReferencedNames(value: unknown): string[] {
  return JSON.stringify(value).match(/(?<=#\/components\/schemas\/)\w+/g) ?? [];
}

/** Every named schema has an `Input` twin, which only requests refer to. */
function omitUnusedInputs({ paths, components }: OpenApiDocument): Schemas {
  const usedNames = new Set(listReferencedNames(paths));
  // A Set's iterator also visits the names added during the loop.
  for (const name of usedNames) {
    for (const nestedName of listReferencedNames(components.schemas[name])) {
      usedNames.add(nestedName);
    }
  }
  return Object.fromEntries(
    Object.entries(components.schemas).filter(
      ([name]) => usedNames.has(name) || !name.endsWith('Input')
    )
  );
}

function omitUuidPattern(
  this: { format?: string },
  key: string,
  value: unknown
) {
  return key === 'pattern' && this.format === 'uuid' ? undefined : value;
}

export function serializeCompactDocument(document: OpenApiDocument): string {
  const components = {
    ...document.components,
    schemas: omitUnusedInputs(document),
  };
  return `${JSON.stringify({ ...document, components }, omitUuidPattern, 2)}\n`;
}
