// iOS hyphenates nothing and some browsers lack the German dictionary, so the joints of long compounds are marked.
const LONG_WORD = /(^|[\s(„-])([A-ZÄÖÜ][a-zäöüß]{17,})/g;

/** What ends one part of a compound, and what begins another. */
const JOINTS = [
  /(?:ungs|[hk]eits|schafts|ions|täts|kranken|haut|schall)(?=[a-zäöüß]{4})/g,
  /[a-zäöüß]{3}(?=praxis|sprechstunde|untersuchung|bescheinigung|besprechung|zimmer|zentrum|medizin|termin|impfung|stra(?:ß|ss)e)/g,
];

export const withSoftHyphens = (text: string): string =>
  text.replace(
    LONG_WORD,
    (_, before: string, word: string) =>
      before + JOINTS.reduce((marked, joint) => marked.replace(joint, '$&\u00ad'), word),
  );
