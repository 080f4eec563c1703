import { PDFName, PDFString } from 'pdf-lib';

import { SECRET, type LeakFixture } from './leakFixtures';

type LeakKinds = Record<string, (fixture: LeakFixture) => unknown>;

const FILL_OPERATIONS = '72 500 100 50 re f';
const PATTERN_ENTRIES = { PatternType: 1, PaintType: 1, TilingType: 1, XStep: 9, YStep: 9 };

function addType3Font(fixture: LeakFixture, glyphOperations: string, Resources) {
  return fixture.addDict({
    Type: 'Font',
    Subtype: 'Type3',
    FontBBox: [0, 0, 1, 1],
    FontMatrix: [1, 0, 0, 1, 0, 0],
    FirstChar: 97,
    LastChar: 97,
    Widths: [1],
    Encoding: { Differences: [97, 'a'] },
    CharProcs: { a: fixture.addStream(`1 0 d0 ${glyphOperations}`) },
    Resources,
  });
}

/** References through which the content of a removed page stays in a file. */
export const PAGE_LEAK_KINDS: LeakKinds = {
  'the content stream': () => undefined,
  'the page thumbnail': (fixture) =>
    fixture.setEntries(fixture.secretPage.ref, { Thumb: fixture.addSecretImage() }),
  'an unreferenced object': (fixture) => fixture.addTextForm(),
  'resources that the pages share': (fixture) => {
    fixture.addResource(fixture.secretPage, 'XObject', 'I', fixture.addSecretImage(), '/I Do');
    const keptFonts = fixture.keptPage.node.normalizedEntries().Font;
    const { Resources, Font } = fixture.secretPage.node.normalizedEntries();
    for (const [name, font] of keptFonts.entries()) Font.set(name, font);
    const sharedResources = fixture.pdf.context.register(Resources);
    for (const page of fixture.pdf.getPages()) page.node.set(PDFName.Resources, sharedResources);
  },
  'a resource named only in a comment and a string': (fixture) => {
    const content = '% /Leak Do\n/Span <</Alt (/Leak Do)>> BDC EMC';
    fixture.addResource(fixture.keptPage, 'XObject', 'Leak', fixture.addTextForm(), content);
  },
  'a resource whose name is used in another category': (fixture) => {
    fixture.addResource(fixture.keptPage, 'XObject', 'R1', fixture.addTextForm());
    fixture.addResource(fixture.keptPage, 'Font', 'R1', fixture.font, 'BT /R1 9 Tf ET');
  },
  'marked-content properties': (fixture) => {
    const properties = fixture.addDict({ ActualText: fixture.secret });
    fixture.addResource(fixture.keptPage, 'Properties', 'P', properties);
  },
  'the glyphs of an unused Type 3 font': (fixture) =>
    fixture.addResource(fixture.keptPage, 'Font', 'T', addType3Font(fixture, `% ${SECRET}`, {})),
  'the resources of a nested form': (fixture) => {
    const Inner = fixture.addForm(FILL_OPERATIONS, { Resources: fixture.createLeakingResources() });
    const outer = fixture.addForm('/Inner Do', { Resources: { XObject: { Inner } } });
    fixture.addResource(fixture.keptPage, 'XObject', 'Outer', outer, '/Outer Do');
  },
  'the resources of a tiling pattern': (fixture) => {
    const entries = { ...PATTERN_ENTRIES, BBox: [0, 0, 9, 9] };
    const Resources = fixture.createLeakingResources();
    const pattern = fixture.addStream('0 0 4 4 re f', { ...entries, Resources });
    const content = `/Pattern cs /P scn ${FILL_OPERATIONS}`;
    fixture.addResource(fixture.keptPage, 'Pattern', 'P', pattern, content);
  },
  'the resources of a Type 3 font': (fixture) => {
    const font = addType3Font(fixture, '0 0 1 1 re f', fixture.createLeakingResources());
    fixture.addResource(fixture.keptPage, 'Font', 'T', font, 'BT /T 20 Tf 72 500 Td (a) Tj ET');
  },
  'the resources of a soft mask': (fixture) => {
    const G = fixture.addForm('72 500 50 50 re f', {
      Group: { S: 'Transparency' },
      Resources: fixture.createLeakingResources(),
    });
    const state = fixture.addDict({ SMask: { S: 'Alpha', G } });
    fixture.addResource(fixture.keptPage, 'ExtGState', 'G', state, `/G gs ${FILL_OPERATIONS}`);
  },
  'the resources of an appearance': (fixture) => {
    const N = fixture.addForm(FILL_OPERATIONS, { Resources: fixture.createLeakingResources() });
    fixture.addAnnotation(fixture.keptPage, { Subtype: 'Stamp', AP: { N } });
  },
  'the default resources of the form': (fixture) =>
    fixture.setAcroForm([fixture.addTextField(fixture.keptPage, 'Public')], {
      DR: fixture.createLeakingResources(),
    }),
  'a link to the page': (fixture) =>
    fixture.addAnnotation(fixture.keptPage, {
      Subtype: 'Link',
      Dest: [fixture.secretPage.ref, 'Fit'],
    }),
  'an outline item': (fixture) => fixture.addOutline({ Dest: [fixture.secretPage.ref, 'Fit'] }),
  'a pop-up on another page': (fixture) => {
    const note = { Subtype: 'Text', Contents: fixture.secret };
    const Parent = fixture.addAnnotation(fixture.secretPage, note);
    fixture.addAnnotation(fixture.keptPage, { Subtype: 'Popup', Parent });
  },
  'an action that hides an annotation of the page': (fixture) => {
    const note = { Subtype: 'Text', Contents: fixture.secret };
    const T = fixture.addAnnotation(fixture.secretPage, note);
    fixture.addAnnotation(fixture.keptPage, { Subtype: 'Link', A: { S: 'Hide', T } });
  },
  'a field and the calculation order': (fixture) => {
    const field = fixture.addTextField(fixture.secretPage, SECRET);
    fixture.setAcroForm([field, fixture.addTextField(fixture.keptPage, 'Public')], { CO: [field] });
  },
  'the parent of a widget': (fixture) => {
    const widget = fixture.addAnnotation(fixture.secretPage, { Subtype: 'Widget' });
    fixture.setAcroForm([fixture.addParentField([widget], { FT: 'Tx', V: fixture.secret })]);
  },
  'a sibling field that Fields does not list': (fixture) => {
    const keptField = fixture.addTextField(fixture.keptPage, 'Public');
    fixture.addParentField([keptField, fixture.addTextField(fixture.secretPage, SECRET)]);
  },
  'XFA data': (fixture) =>
    fixture.setAcroForm([fixture.addTextField(fixture.keptPage, 'Public')], {
      XFA: [PDFString.of('datasets'), fixture.addStream(`<account>${SECRET}</account>`)],
    }),
  'a structure element that the outline refers to': (fixture) => {
    const element = fixture.addDict({ S: 'P', ActualText: fixture.secret, K: 0 });
    fixture.setCatalogEntries({ StructTreeRoot: fixture.addDict({ K: [element] }) });
    fixture.addOutline({ SE: element });
  },
};

/** Objects outside the page that repeat what it showed. Only redaction clears these. */
export const DOCUMENT_LEAK_KINDS: LeakKinds = {
  'the document information': ({ pdf }) => pdf.setTitle(SECRET),
  'the file identifier': ({ pdf, secret }) => {
    pdf.context.trailerInfo.ID = pdf.context.obj([secret, secret]);
  },
  'XMP metadata': (fixture) => fixture.setCatalogEntries({ Metadata: fixture.addStream(SECRET) }),
  'an outline title': (fixture) => fixture.addOutline({ Title: fixture.secret }),
  'a page label': (fixture) =>
    fixture.setCatalogEntries({ PageLabels: { Nums: [0, { P: fixture.secret }] } }),
  'an attachment': ({ pdf }) => pdf.attach(new TextEncoder().encode(SECRET), 'data.txt'),
  'an attachment on another page': (fixture) =>
    fixture.addAnnotation(fixture.keptPage, {
      Subtype: 'FileAttachment',
      FS: { Type: 'Filespec', F: fixture.secret, EF: { F: fixture.addStream(SECRET) } },
    }),
  'a document script': ({ pdf }) => pdf.addJavaScript('main', `var account = '${SECRET}';`),
  'a field script': (fixture) => {
    const AA = { K: { S: 'JavaScript', JS: fixture.secret } };
    fixture.setAcroForm([fixture.addTextField(fixture.keptPage, 'Public', { AA })]);
  },
  'a script chained to a web link': (fixture) =>
    fixture.addAnnotation(fixture.keptPage, {
      Subtype: 'Link',
      A: { S: 'URI', URI: PDFString.of('a'), Next: { S: 'JavaScript', JS: fixture.secret } },
    }),
  'the name of a destination': (fixture) => {
    const Names = [fixture.secret, [fixture.secretPage.ref, 'Fit']];
    fixture.setCatalogEntries({ Names: { Dests: { Names } } });
    fixture.addAnnotation(fixture.keptPage, { Subtype: 'Link', Dest: fixture.secret });
  },
  'the private data of another page': (fixture) =>
    fixture.setEntries(fixture.keptPage.ref, { PieceInfo: { App: { Private: fixture.secret } } }),
  'the metadata of a form on another page': (fixture) => {
    const form = fixture.addForm(FILL_OPERATIONS, { Metadata: fixture.addStream(SECRET) });
    fixture.addResource(fixture.keptPage, 'XObject', 'X', form, '/X Do');
  },
  'the metadata of placed content': (fixture) => {
    const properties = fixture.addDict({ Metadata: fixture.addStream(SECRET) });
    fixture.addResource(fixture.keptPage, 'Properties', 'P', properties, '/Placed /P BDC EMC');
  },
  'the name of a layer': (fixture) => {
    const layer = fixture.addDict({ Type: 'OCG', Name: fixture.secret });
    const D = { Name: fixture.secret, Order: [[fixture.secret, layer]] };
    fixture.setCatalogEntries({ OCProperties: { OCGs: [layer], D } });
  },
  'a hidden field on another page': (fixture) =>
    fixture.setAcroForm([fixture.addTextField(fixture.keptPage, SECRET, { F: 2 })]),
  'a field outside another page': (fixture) => {
    const Rect = [-300, 0, -100, 30];
    fixture.setAcroForm([fixture.addTextField(fixture.keptPage, SECRET, { Rect })]);
  },
  'the state of a button group that spans pages': (fixture) => {
    const addButton = (page, state) =>
      fixture.addAnnotation(page, {
        Subtype: 'Widget',
        AS: 'Off',
        AP: { N: { [state]: fixture.addForm(''), Off: fixture.addForm('') } },
      });
    const buttons = [addButton(fixture.keptPage, 'No'), addButton(fixture.secretPage, SECRET)];
    fixture.setAcroForm([fixture.addParentField(buttons, { FT: 'Btn', Ff: 32768, V: SECRET })]);
  },
  'a certificate signature on another page': (fixture) => {
    const entries = { FT: 'Sig', V: { Type: 'Sig', Name: fixture.secret } };
    fixture.setAcroForm([fixture.addTextField(fixture.keptPage, 'Signed', entries)]);
  },
};
