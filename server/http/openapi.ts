import * as z from 'zod/mini';
import {commonProblems, ProblemBody, shownProblems, type Problem} from '#common/contract/problems';
import {PARAM, type Route, type Who} from '#common/contract/route';
import {statusOf} from './mount';

const BINARY = {schema: {type: 'string', format: 'binary'}};
const SCHEMES: Record<Who, object> = {
  anyone: {},
  patient: {device: []},
  account: {token: []},
  staff: {token: []},
  admin: {token: []},
  display: {token: []},
};

function jsonSchema(schema: z.ZodMiniType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  return {...z.toJSONSchema(schema, {io, unrepresentable: 'any'}), $schema: undefined};
}

const json = (schema: object): object => ({'application/json': {schema}});

const shownSchema = ({shape}: z.ZodMiniObject): object => ({
  type: 'object',
  description: `What the person was shown, checked before the write. Any of: ${Object.keys(shape).join(', ')}`,
});

function parameters({path, query, method, upload, shown}: Route): object[] {
  const {properties = {}, required = []} = query ? jsonSchema(query, 'input') : {};
  return [
    ...[...path.matchAll(PARAM)].map(([, name]) => ({name, in: 'path', required: true, schema: {type: 'string'}})),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
    ...(upload && shown ? [{name: 'shown', in: 'query', content: json(shownSchema(shown))}] : []),
    ...(method === 'GET' ? [] : [{name: 'Idempotency-Key', in: 'header', schema: {type: 'string'}}]),
  ];
}

function success({answer, staffAnswer, file}: Route): object {
  if (file) return {description: 'The file', content: {[file]: BINARY}};
  if (!answer) return {description: 'Done'};
  if (!staffAnswer) return {description: 'The answer', content: json(jsonSchema(answer, 'output'))};
  const anyOf = [answer, staffAnswer].map(schema => jsonSchema(schema, 'output'));
  return {description: 'Patients get the first form, staff the second', content: json({anyOf})};
}

function refusal(problems: readonly Problem[]): object {
  const description = problems.map(({code, status, message}) => `- ${status} \`${code}\`: ${message}`).join('\n');
  return {description, content: json({$ref: '#/components/schemas/Problem'})};
}

function requestBody({body, upload, shown}: Route): object | undefined {
  if (upload) return {content: {'*/*': BINARY}};
  const schema = body && jsonSchema(body, 'input');
  if (!shown) return schema && {content: json(schema)};
  const properties = {...schema?.properties, shown: shownSchema(shown)};
  return {content: json({type: 'object', ...schema, properties})};
}

function operation(route: Route): object {
  const {summary, who, live, shown} = route;
  const problems = [...(route.problems ?? []), ...(shown ? [shownProblems.changed_meanwhile] : [])];
  const statuses = [...new Set(problems.map(({status}) => status))];
  return {
    summary,
    description: `For: ${who.join(', ')}.${live ? ' Also a topic of the WebSocket /live.' : ''}`,
    tags: [route.path.split('/')[1]],
    security: [...new Set(who.map(kind => JSON.stringify(SCHEMES[kind])))].map(scheme => JSON.parse(scheme) as object),
    parameters: parameters(route),
    requestBody: requestBody(route),
    responses: {
      [statusOf(route)]: success(route),
      ...Object.fromEntries(statuses.map(status => [status, refusal(problems.filter(p => p.status === status))])),
      default: {$ref: '#/components/responses/Refusal'},
    },
  };
}

export function describeApi(routes: Route[], version: string): object {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(PARAM, '{$1}');
    paths[path] = {...paths[path], [route.method.toLowerCase()]: operation(route)};
  }
  return {
    openapi: '3.1.0',
    info: {title: 'Waiting Room', version},
    paths,
    components: {
      schemas: {Problem: jsonSchema(ProblemBody, 'output')},
      responses: {Refusal: refusal(Object.values(commonProblems))},
      securitySchemes: {
        token: {type: 'http', scheme: 'bearer'},
        device: {type: 'apiKey', in: 'header', name: 'X-Device-Id'},
      },
    },
  };
}
