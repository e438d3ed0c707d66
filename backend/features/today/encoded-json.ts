// Encoding a list as UTF-8 for each request is slow, so its parts are encoded once. They are kept as strings of one
// character a byte, which join with each other and with ASCII like any string.

export const encodeJson = (value: unknown) => Buffer.from(JSON.stringify(value)).toString('latin1');

export const bytesOf = (encodedJson: string) => Buffer.from(encodedJson, 'latin1');
