// Encoding a list as UTF-8 for each request is slow, so its parts are encoded once. They are kept as strings of one
// character a byte, which join with each other and with ASCII like any string.

declare const holds: unique symbol;

/** The JSON of a `Value`. Its fields are checked like those of any object. */
export type EncodedJson<Value> = string & { [holds]: Value };

export const encodeJson = <Value>(value: Value) =>
  Buffer.from(JSON.stringify(value)).toString('latin1') as EncodedJson<Value>;

/** Faster, for a value whose only texts are ids and cursors. */
export const encodeAscii = <Value>(value: Value) => JSON.stringify(value) as EncodedJson<Value>;

// Neither of these uses `join`, which would copy every byte once more.
export const encodeList = <Item>(items: EncodedJson<Item>[]) =>
  `[${items.reduce((list, item) => (list ? `${list},${item}` : item), '')}]` as EncodedJson<Item[]>;

export const encodeObject = <Value extends object>(fields: { [Name in keyof Value]: EncodedJson<Value[Name]> }) =>
  `{${Object.entries<string>(fields).reduce((all, [name, json]) => `${all}${all && ','}"${name}":${json}`, '')}}` as EncodedJson<Value>;

export const bytesOf = (json: EncodedJson<unknown>) => Buffer.from(json, 'latin1');
