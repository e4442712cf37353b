/** A Babel plugin for Jest, which cannot run `import()`. A phone's bundle also does it by `require`. */
module.exports = ({ template }) => ({
    visitor: {
        CallExpression(path) {
            if (path.node.callee.type !== "Import") return;
            const [name] = path.node.arguments;
            path.replaceWith(
                template.expression.ast`Promise.resolve().then(() => require(${name}))`,
            );
        },
    },
});
