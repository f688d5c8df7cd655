// Building blocks for the JSON schemas of routes.

export const text = {type: 'string'};
export const integer = {type: 'integer'};
export const boolean = {type: 'boolean'};
export const id = {type: 'string', pattern: '^[^\\u0000]{1,100}$'};
export const day = {type: 'string', description: 'A UTC date, YYYY-MM-DD'};
export const time = {type: 'string', format: 'date-time'};
export const noContent = {type: 'null', description: 'Done'};

export const oneOf = values => ({type: 'string', enum: values});

export const nullable = schema => ({...schema, nullable: true});

export const arrayOf = items => ({type: 'array', items});

export const object = (required, optional = {}) => ({
  type: 'object',
  required: Object.keys(required),
  properties: {...required, ...optional},
  additionalProperties: false,
});

export const listOf = (item, more = {}) =>
  object({items: arrayOf(item), nextCursor: nullable(text), ...more});

export const refusal = object({code: text, message: text}, {field: text});
