const ts = require('typescript');

/** Returns the TypeScript declarations of the symbol that `node` names, following imports. */
function getDeclarations(context, node) {
  const { program, getSymbolAtLocation } = context.sourceCode.parserServices;
  const symbol = getSymbolAtLocation(node);
  if (!symbol) return [];
  const isImport = symbol.flags & ts.SymbolFlags.Alias;
  return (isImport ? program.getTypeChecker().getAliasedSymbol(symbol) : symbol).declarations ?? [];
}

function isDeclaredIn(declaration, pathPattern) {
  return pathPattern.test(declaration.getSourceFile().fileName);
}

module.exports = { getDeclarations, isDeclaredIn };
