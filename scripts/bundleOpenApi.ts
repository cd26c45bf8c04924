import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse, stringify } from 'yaml';

type Definitions = Record<string, unknown>;
type Area = { paths?: Definitions; components?: Record<string, Definitions> };

const header = '# Bundled by `npm run generate` from base.yaml and areas/*.yaml. Edit those.\n';

function addDefinitions(target: Definitions, definitions: Definitions, fileName: string): void {
  for (const [name, definition] of Object.entries(definitions)) {
    if (name in target) throw new Error(`${fileName} redefines ${name}`);
    target[name] = definition;
  }
}

/** Returns the OpenAPI document formed by base.yaml and the per-area files in `apiDirectory`. */
export function bundleOpenApi(apiDirectory: string): string {
  const readYaml = (fileName: string): Area =>
    parse(readFileSync(path.join(apiDirectory, fileName), 'utf8'));
  const document = { paths: {}, components: {}, ...readYaml('base.yaml') };

  for (const fileName of readdirSync(path.join(apiDirectory, 'areas')).sort()) {
    const area = readYaml(path.join('areas', fileName));
    addDefinitions(document.paths, area.paths ?? {}, fileName);
    for (const [kind, definitions] of Object.entries(area.components ?? {})) {
      const components: Record<string, Definitions> = document.components;
      addDefinitions((components[kind] ??= {}), definitions, fileName);
    }
  }

  const { paths, components, ...metadata } = document;
  return header + stringify({ ...metadata, paths, components }, { aliasDuplicateObjects: false });
}
