// The structure tags of a PDF that Chromium printed: ISO 32000-1, section 14.7.
import { PDFArray, PDFDict, PDFName, PDFRef } from "@cantoo/pdf-lib";

const [ROOT, CHILDREN, PAGE, KIDS] = ["StructTreeRoot", "K", "Pg", "Kids"].map(PDFName.of);

/** The root's lookup tables of elements, and the key under which their leaves hold the pairs. */
const INDEXES = { ParentTree: "Nums", IDTree: "Names" };

const toList = (value) => (value instanceof PDFArray ? value.asArray() : [value].filter(Boolean));

/** Elements are references. A number or a direct dictionary marks content on a page. */
const listChildren = (element) => toList(element.get(CHILDREN));

/** Returns the references of the elements under `ref` and of the pages that they are on. */
const collectRefs = (context, ref, refs = new Set()) => {
  const node = context.lookup(ref);
  if (!(node instanceof PDFDict)) return refs;
  if (ref instanceof PDFRef) refs.add(ref);
  if (node.has(PAGE)) refs.add(node.get(PAGE));
  for (const child of listChildren(node)) collectRefs(context, child, refs);
  return refs;
};

/** Returns the `[key, value]` pairs of a name tree or a number tree. */
const listPairs = (context, node, leafKey) => {
  const values = toList(node.lookup(PDFName.of(leafKey)));
  return [
    ...values.flatMap((key, index) => (index % 2 ? [] : [[key, values[index + 1]]])),
    ...toList(node.lookup(KIDS)).flatMap((kid) => listPairs(context, context.lookup(kid), leafKey)),
  ];
};

/** A page's entry in the parent tree lists its elements. Any other entry is one element. */
const getIndexedElement = (context, value) => {
  const target = context.lookup(value);
  return target instanceof PDFArray ? target.get(0) : value;
};

const readIndexes = (context, root) =>
  Object.entries(INDEXES)
    .filter(([name]) => root.has(PDFName.of(name)))
    .map(([name, leafKey]) => ({
      name,
      leafKey,
      pairs: listPairs(context, root.lookup(PDFName.of(name)), leafKey),
    }));

const findFirstBranch = (context, element) => {
  const children = listChildren(element);
  return children.length === 1 ? findFirstBranch(context, context.lookup(children[0])) : element;
};

/**
 * Returns the top-level sections of the tagged document `pdf`. `contains(ref)` tells whether a page
 * has some of a section's content, and `isolate()` removes all other sections from the tags.
 */
export const listTaggedSections = ({ context, catalog }) => {
  const root = catalog.lookup(ROOT, PDFDict);
  const indexes = readIndexes(context, root);
  const branch = findFirstBranch(context, root);
  return listChildren(branch).map((sectionRef) => {
    const refs = collectRefs(context, sectionRef);
    const isolate = () => {
      branch.set(CHILDREN, sectionRef);
      for (const { name, leafKey, pairs } of indexes) {
        const ownPairs = pairs.filter(([, value]) => refs.has(getIndexedElement(context, value)));
        root.set(PDFName.of(name), context.obj({ [leafKey]: ownPairs.flat() }));
      }
    };
    return { contains: (ref) => refs.has(ref), isolate };
  });
};
