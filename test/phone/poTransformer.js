const { formatter } = require('@lingui/format-po');
const { compileMessageOrThrow } = require('@lingui/message-utils/compileMessage');

/** Compiles a catalog ahead of time, as Metro does. */
exports.process = (source) => {
  const entries = Object.entries(formatter().parse(source, {}));
  const messages = entries.map(([id, { translation, message }]) => [id, compileMessageOrThrow(translation || message)]);
  return { code: `exports.messages = ${JSON.stringify(Object.fromEntries(messages))};` };
};
