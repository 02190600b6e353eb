import { readFileSync } from 'node:fs';
import { parse as parseYaml } from 'yaml';
import { OPENAPI_PATH } from '../../src/app.js';

export interface Schema {
  $ref?: string;
  anyOf?: Schema[];
  type?: string;
  format?: string;
  enum?: string[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
}

interface Parameter {
  $ref?: string;
  name: string;
  in: string;
  required?: boolean;
  schema: Schema;
}

interface OperationObject {
  operationId: string;
  parameters?: Parameter[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

const { paths, components } = parseYaml(readFileSync(OPENAPI_PATH, 'utf8')) as {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, Schema>; parameters: Record<string, Parameter> };
};

function resolveReference<Item extends { $ref?: string }>(
  item: Item,
  targets: Record<string, Item>,
): Item {
  return item.$ref ? targets[item.$ref.split('/').at(-1)!]! : item;
}

export function resolveSchema(schema: Schema): Schema {
  return resolveReference(schema, components.schemas);
}

/** Every operation in openapi.yaml. */
export const operations = Object.entries(paths).flatMap(([path, operationByMethod]) =>
  Object.entries(operationByMethod).map(
    ([method, { operationId, parameters = [], requestBody }]) => ({
      operationId,
      path,
      method: method as 'get' | 'post' | 'put' | 'patch' | 'delete',
      queryParameters: parameters
        .map((parameter) => resolveReference(parameter, components.parameters))
        .filter((parameter) => parameter.in === 'query'),
      bodySchema: requestBody?.content['application/json']?.schema,
    }),
  ),
);

export type Operation = (typeof operations)[number];
