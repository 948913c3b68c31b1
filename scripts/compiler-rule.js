// An ESLint rule that runs the app's own React Compiler, which passes over what it
// cannot compile without a word. The hooks plugin has another version of it, and misses some.
const { transformSync } = require("@babel/core");

const SKIPS = ["CompileError", "CompileSkip", "PipelineError"];

const skipsIn = (code, filename) => {
  const events = [];
  const logger = { logEvent: (_, event) => events.push(event) };
  transformSync(code, {
    filename,
    configFile: false,
    code: false,
    parserOpts: { plugins: ["jsx"] },
    plugins: [["babel-plugin-react-compiler", { logger }]],
  });
  return events.filter(({ kind }) => SKIPS.includes(kind));
};

module.exports = {
  meta: {
    type: "problem",
    messages: { skipped: "The React Compiler skips this: {{reason}}" },
  },
  create: (context) => ({
    Program: (program) => {
      const skips = skipsIn(context.sourceCode.text, context.filename);
      for (const { detail, reason, data, fnLoc } of skips) {
        const place = [detail?.primaryLocation(), fnLoc, program.loc].find(
          (loc) => loc?.start,
        );
        context.report({
          loc: place.start,
          messageId: "skipped",
          data: { reason: detail?.reason ?? reason ?? data },
        });
      }
    },
  }),
};
