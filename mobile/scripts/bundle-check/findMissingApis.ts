import { parse } from '@babel/parser';
import traverse, { type Node, type NodePath } from '@babel/traverse';
import {
  GLOBALS,
  ITERATOR_MAKERS,
  MISSING_ITERATOR_METHODS,
  MISSING_MEMBERS,
  MISSING_METHODS,
  MISSING_ON_GLOBAL_OBJECT,
} from './hermesApis';

export interface ApiUse {
  api: string;
  line: number;
  column: number;
}

const GLOBAL_OBJECTS = ['global', 'globalThis', 'self', 'window'];

/** `b` for `a.b` and `a['b']`. */
function propertyOf(node: Node): string | undefined {
  if (node.type !== 'MemberExpression' && node.type !== 'OptionalMemberExpression') {
    return undefined;
  }
  const { property, computed } = node;
  if (property.type === 'StringLiteral') {
    return property.value;
  }
  return !computed && property.type === 'Identifier' ? property.name : undefined;
}

const nameOf = (node: Node) => (node.type === 'Identifier' ? node.name : propertyOf(node));

const globalOf = ({ node, scope }: NodePath) =>
  node.type === 'Identifier' && !scope.getBinding(node.name) ? node.name : undefined;

function makesIterator(node: Node): boolean {
  const isMakerCall =
    node.type === 'CallExpression' && ITERATOR_MAKERS.has(propertyOf(node.callee) ?? '');
  // `Object.keys(x)` takes an argument and makes an array.
  return isMakerCall && (node.arguments.length === 0 || propertyOf(node.callee) === 'matchAll');
}

function missingMember(member: NodePath, object: NodePath): string | undefined {
  const property = propertyOf(member.node) ?? '';
  const owner = globalOf(object) ?? propertyOf(object.node) ?? '';
  if (MISSING_MEMBERS.has(`${owner}.${property}`)) {
    return `${owner}.${property}`;
  }
  if (MISSING_METHODS.has(property)) {
    return property;
  }
  if (GLOBAL_OBJECTS.includes(owner) && MISSING_ON_GLOBAL_OBJECT.has(property)) {
    return property;
  }
  return MISSING_ITERATOR_METHODS.has(property) && makesIterator(object.node)
    ? `Iterator.${property}`
    : undefined;
}

/** Whether a condition asks if something of this name exists, rather than using it. */
function asksFor(test: Node, name: string): boolean {
  switch (test.type) {
    case 'UnaryExpression':
      return test.operator === 'typeof'
        ? nameOf(test.argument) === name
        : asksFor(test.argument, name);
    case 'BinaryExpression':
    case 'LogicalExpression':
      return test.operator === 'in'
        ? test.left.type === 'StringLiteral' && test.left.value === name
        : asksFor(test.left, name) || asksFor(test.right, name);
    default:
      return propertyOf(test) === name;
  }
}

const leaves = (node: Node | undefined): boolean =>
  node?.type === 'BlockStatement'
    ? leaves(node.body.at(-1))
    : node?.type === 'ReturnStatement' || node?.type === 'ThrowStatement';

/** The conditions that decide whether this part of its parent runs. */
function conditionsOn(path: NodePath): Node[] {
  const { parent, key } = path;
  if (parent.type === 'IfStatement' || parent.type === 'ConditionalExpression') {
    return key === 'test' ? [] : [parent.test];
  }
  if (parent.type === 'LogicalExpression') {
    return key === 'right' ? [parent.left] : [];
  }
  return parent.type === 'BlockStatement'
    ? parent.body
        .slice(0, Number(key))
        .flatMap(node => (node.type === 'IfStatement' && leaves(node.consequent) ? node.test : []))
    : [];
}

/** Reading a missing member gives undefined. Only what is then done with it can fail. */
function isOnlyProbed({ parent, key }: NodePath): boolean {
  return (
    key === 'test' ||
    ('optional' in parent && parent.optional === true) ||
    parent.type === 'UnaryExpression' ||
    parent.type === 'LogicalExpression' ||
    (parent.type === 'BinaryExpression' && /^[!=]==?$/.test(parent.operator)) ||
    (parent.type === 'AssignmentExpression' && key === 'left')
  );
}

/** Each use of something that Hermes lacks, unless a condition around it first asks for it by name. */
export function findMissingApis(code: string): ApiUse[] {
  const uses: ApiUse[] = [];
  function note(path: NodePath, api: string) {
    const name = nameOf(path.node) ?? api;
    if (!path.find(step => conditionsOn(step).some(test => asksFor(test, name)))) {
      const { line = 0, column = 0 } = path.node.loc?.start ?? {};
      uses.push({ api, line, column });
    }
  }
  function noteMember(member: NodePath, object: NodePath) {
    const api = missingMember(member, object);
    if (api && !isOnlyProbed(member)) {
      note(member, api);
    }
  }

  traverse(parse(code), {
    ReferencedIdentifier(path) {
      const name = globalOf(path);
      const isTypeof = path.parentPath.isUnaryExpression({ operator: 'typeof' });
      if (name && !GLOBALS.has(name) && !isTypeof) {
        note(path, name);
      }
    },
    MemberExpression: path => noteMember(path, path.get('object')),
    OptionalMemberExpression: path => noteMember(path, path.get('object')),
    StringLiteral(path) {
      // The compiler rejects the flag in a literal, but can't see it here.
      const { parent, key, node } = path;
      const isFlags = key === 1 && 'callee' in parent && nameOf(parent.callee) === 'RegExp';
      if (isFlags && node.value.includes('v')) {
        note(path, 'RegExp flag v');
      }
    },
  });
  return uses;
}
