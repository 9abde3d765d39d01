import { z } from 'zod';
import { SIGNATURE_HEADER, TIMESTAMP_HEADER } from '../signature.js';
import { chargeGroups, uncheckedChargeGroups } from './bills.js';
import { feedNotice, OPERATIONS } from './operations.js';
import { catalogRecord, companyRecord, uncheckedRecord } from './records.js';

const COMPONENTS = {
  CompanyRecord: companyRecord,
  CatalogRecord: catalogRecord,
  ChargeGroups: chargeGroups,
};

const refTo = name => ({ $ref: `#/components/schemas/${name}` });

// The parts of a reply that are checked later, and what they are checked against.
const CHECKED_LATER = new Map([
  [
    uncheckedRecord,
    { anyOf: [refTo('CompanyRecord'), refTo('CatalogRecord')] },
  ],
  [uncheckedChargeGroups, refTo('ChargeGroups')],
]);

function jsonSchemaOf(schema) {
  const result = z.toJSONSchema(schema, {
    io: 'input',
    override({ zodSchema, jsonSchema }) {
      Object.assign(jsonSchema, CHECKED_LATER.get(zodSchema));
      // The format says it more briefly.
      if (jsonSchema.format) {
        delete jsonSchema.pattern;
      }
    },
  });
  return { ...result, $schema: undefined };
}

const json = schema => ({
  content: { 'application/json': { schema: jsonSchemaOf(schema) } },
});
const parameter = (place, required) => name => ({
  name,
  in: place,
  required,
  schema: { type: 'string' },
});

export function openApiDocument() {
  const paths = {};
  for (const [
    operationId,
    { method, path, summary, query = [], body, reply },
  ] of Object.entries(OPERATIONS)) {
    const inPath = [...path.matchAll(/\{(\w+)\}/g)].map(([, name]) => name);
    (paths[path] ??= {})[method] = {
      operationId,
      summary,
      parameters: [
        ...inPath.map(parameter('path', true)),
        ...query.map(parameter('query', false)),
      ],
      requestBody: body && { required: true, ...json(body) },
      responses: {
        200: {
          description: 'Any other status means that the outcome is unknown.',
          ...json(reply),
        },
      },
    };
  }

  return {
    openapi: '3.1.0',
    info: { title: 'The carrier API that Alinha calls', version: '1' },
    security: [{ key: [] }],
    paths,
    webhooks: {
      feedChanged: {
        post: {
          summary: 'Tell Alinha that a feed has changes.',
          description:
            'The signature is the hex HMAC-SHA256 of "<timestamp>.<body>". The timestamp is in Unix seconds, within 5 minutes of now.',
          security: [],
          parameters: [TIMESTAMP_HEADER, SIGNATURE_HEADER].map(
            parameter('header', true),
          ),
          requestBody: { required: true, ...json(feedNotice) },
          responses: {
            202: { description: 'Accepted.' },
            401: { description: 'A bad or old signature.' },
          },
        },
      },
    },
    components: {
      securitySchemes: { key: { type: 'http', scheme: 'bearer' } },
      schemas: Object.fromEntries(
        Object.entries(COMPONENTS).map(([name, schema]) => [
          name,
          jsonSchemaOf(schema),
        ]),
      ),
    },
  };
}
