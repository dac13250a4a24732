const ts = require('typescript');
const { getDeclarations, isDeclaredIn } = require('./declarations');

/** The Babel plugin of react-native-worklets compiles the callbacks of these calls to worklets. */
const WORKLET_CONSUMER =
  /^(useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback|with(Timing|Spring|Decay|Repeat)|(run|schedule)OnUI(Sync|Async)?)$/;
const GESTURE_CALLBACK = /^on(Begin|Start|Update|Change|End|Finalize|Touches\w+)$/;
const JS_THREAD_SCHEDULER = /^(scheduleOnRN|runOnJS)$/;
const UI_THREAD_LIBRARY =
  /\/node_modules\/(typescript|@types\/node|@shopify\/react-native-skia|react-native-(gesture-handler|reanimated|redash|worklets))\//;

function getCalleeName({ callee }) {
  return callee.name ?? callee.property?.name ?? '';
}

function isFunction(node) {
  return /^(Arrow)?Function(Declaration|Expression)$/.test(node.type);
}

/** Lists the calls of the method chain that contains `call`, last call first. */
function listChainedCalls(call) {
  let last = call;
  while (last.parent.object === last && last.parent.parent.callee === last.parent) {
    last = last.parent.parent;
  }
  const calls = [];
  for (let node = last; node?.type === 'CallExpression'; node = node.callee.object) {
    calls.push(node);
  }
  return calls;
}

function isWorkletArgument(node) {
  const call = node.parent;
  if (call.type !== 'CallExpression' || call.callee === node) return false;
  if (!GESTURE_CALLBACK.test(getCalleeName(call)))
    return WORKLET_CONSUMER.test(getCalleeName(call));
  const calls = listChainedCalls(call);
  const runsOnJsThread = calls.some(
    (entry) => getCalleeName(entry) === 'runOnJS' && entry.arguments[0].value === true,
  );
  return calls.at(-1).callee.object?.name === 'Gesture' && !runsOnJsThread;
}

/** Accepts a function, or a variable or property initialised with one, directly or by useCallback. */
function hasWorkletDirective(declaration) {
  const value = declaration.initializer ?? declaration;
  const implementation = ts.isCallExpression(value) ? value.arguments[0] : value;
  return implementation?.body?.statements?.[0]?.expression?.text === 'worklet';
}

module.exports = {
  meta: {
    type: 'problem',
    messages: {
      plainCall:
        "`{{name}}` is not known to be a worklet, and calling a plain function on the UI thread throws on a phone. Add the 'worklet' directive to it, or use scheduleOnRN.",
      localCallback: '`{{name}}` needs a function that is declared outside the worklet.',
    },
  },
  create(context) {
    const { sourceCode } = context;
    const { esTreeNodeToTSNodeMap, getTypeAtLocation } = sourceCode.parserServices;

    function listReferences(functionNode) {
      const owner =
        functionNode.type === 'FunctionDeclaration' ? functionNode : functionNode.parent;
      const variable = sourceCode
        .getDeclaredVariables(owner)
        .find(({ name }) => name === owner.id?.name);
      return variable?.references.map((reference) => reference.identifier) ?? [];
    }

    function isWorklet(node) {
      if (!isFunction(node)) return false;
      if (hasWorkletDirective(esTreeNodeToTSNodeMap.get(node))) return true;
      return [node, ...listReferences(node)].some(isWorkletArgument);
    }

    function checkCallable(node, worklet) {
      const workletNode = esTreeNodeToTSNodeMap.get(worklet);
      const declarations = getDeclarations(context, node);
      const isCallable = declarations.some(
        (declaration) =>
          isDeclaredIn(declaration, UI_THREAD_LIBRARY) ||
          hasWorkletDirective(declaration) ||
          ts.findAncestor(declaration, (ancestor) => ancestor === workletNode),
      );
      if (declarations.length > 0 && !isCallable) {
        context.report({ node, messageId: 'plainCall', data: { name: sourceCode.getText(node) } });
      }
    }

    return {
      CallExpression(call) {
        const worklet = sourceCode.getAncestors(call).find(isWorklet);
        if (!worklet) return;
        const name = getCalleeName(call);
        if (JS_THREAD_SCHEDULER.test(name)) {
          if (isFunction(call.arguments[0])) {
            context.report({ node: call, messageId: 'localCallback', data: { name } });
          }
          return;
        }
        const callbacks = call.arguments.filter(
          (argument) => getTypeAtLocation(argument).getCallSignatures().length > 0,
        );
        for (const node of [call.callee, ...callbacks]) checkCallable(node, worklet);
      },
    };
  },
};
