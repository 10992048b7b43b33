import type { Evidence } from './evidence';
import { isPackaged, type NameMatch } from './nameMatch';
import { ROLE, ROLE_NAMES } from './nameRoles';
import type { Line } from './senses';
import { isBoundary } from './tokens';

const JOINS_FOODS = / (?:and|&|'?n'?|with|on|in) /i;

/** What the food makes of each typed word. */
function addTypedWords(evidence: Evidence, line: Line, match: NameMatch, maker: string) {
  const { tokens, kinds } = line;
  let namesAFood = false;
  for (let at = match.first; at <= match.last; at++) {
    const token = tokens[at]!;
    const kind = kinds[at] ?? token.role;
    const { sense, role } = match.explained.get(at) ?? {};
    if (!sense || role === undefined) {
      if (token.role === 'joiner') {
        const joiner = token.word === 'and' || token.word === 'with' ? token.word : 'other';
        evidence.add(`crosses.${joiner}`, 1);
        evidence.add(
          `crosses.${maker}.${JOINS_FOODS.test(match.food.name) ? 'alike' : 'unlike'}`,
          1,
        );
      } else evidence.add(`skips.${kind}`, 1);
      evidence.add('prose.crosses', line.isProse && isBoundary(token));
      continue;
    }
    namesAFood ||= kind === 'food' || kind === 'rare';
    evidence.add(`explains.${kind}`, 1);
    evidence.add(`explains.${kind}.packaged`, maker !== 'generic');
    evidence.add(`as.${ROLE_NAMES[role]}`, 1);
    evidence.add(`as.${ROLE_NAMES[role]}.${kind}`, role >= ROLE.brand);
    evidence.add('deniesWrongly', Boolean(token.isDenied) !== (role === ROLE.denied));
    if (sense.how === 'typed') continue;
    evidence.add(`by.${sense.how}`, 1 / sense.places.length);
    evidence.add(`by.${sense.how}.${kind}`, 1);
    evidence.add(`by.${sense.how}.cost`, sense.cost / sense.places.length);
  }
  evidence.add(line.isProse ? 'prose.noFoodWord' : 'noFoodWord', !namesAFood);
  evidence.add(`follows.${kinds[match.first - 1]}`, Boolean(kinds[match.first - 1]));
  evidence.add(`precedes.${kinds[match.last + 1]}`, Boolean(kinds[match.last + 1]));
}

/** What the food's name says that was not asked for. */
function addUnaskedWords(evidence: Evidence, { roles, asked }: NameMatch, maker: string) {
  let unasked = 0;
  let brandWords = 0;
  let brandAsked = 0;
  for (const [word, role] of roles) {
    if (role >= ROLE.brand && role <= ROLE.chain) {
      brandWords++;
      brandAsked += Number(asked.has(word));
    }
    if (asked.has(word) || role >= ROLE.brand) continue;
    evidence.add(`unasked.${ROLE_NAMES[role]}`, 1);
    evidence.add(`unasked word ${word}`, role !== ROLE.denied);
    if (role < ROLE.plain) unasked++;
  }
  evidence.add(`${maker}.exact`, unasked === 0);
  evidence.add(`${maker}.unasked`, Math.log1p(unasked));
  evidence.add(`${maker}.brandAsked`, brandAsked > 0);
  evidence.add(`${maker}.wholeBrandAsked`, brandAsked > 0 && brandAsked === brandWords);
}

/** An English name ends in what the food is: chocolate milk is not milk chocolate. */
function addWordOrder(evidence: Evidence, line: Line, match: NameMatch, maker: string) {
  const words = [...match.roles].filter(([, role]) => role < ROLE.plain).map(([word]) => word);
  let before = -1;
  let typedHead: string | undefined;
  let isLead = true;
  for (let at = match.first; at <= match.last; at++) {
    const token = line.tokens[at]!;
    isLead &&= !isBoundary(token) || token.word === 'and';
    const word = match.explained.get(at)?.sense.meant.at(-1);
    const place = word ? words.indexOf(word) : -1;
    if (word && isLead && line.kinds[at] !== 'describing') typedHead = word;
    if (place < 0) continue;
    evidence.add(`${maker}.inOrder`, before >= 0 && place === before + 1);
    evidence.add(`${maker}.outOfOrder`, place < before);
    before = place;
  }
  const role = typedHead && match.roles.get(typedHead);
  if (typeof role === 'number') evidence.add(`endsOn.${ROLE_NAMES[role]}`, 1);
  evidence.add(`${maker}.endsAlike`, typedHead !== undefined && typedHead === words.at(-1));
}

export function addNameEvidence(evidence: Evidence, line: Line, match: NameMatch): void {
  const { food, standing } = match;
  const maker = food.source === 'menustat' ? 'menu' : isPackaged(food) ? 'product' : 'generic';
  evidence.add('food', 1);
  evidence.add(maker, 1);
  evidence.add(`prose.${maker}`, line.isProse);
  evidence.add(`${maker}.standing`, standing);
  evidence.add(`generic.everyday`, maker === 'generic' && Math.max(0, standing));
  evidence.add(`source.${food.source}`, 1);
  evidence.add('doubtful', food.doubtful);
  addTypedWords(evidence, line, match, maker);
  addUnaskedWords(evidence, match, maker);
  addWordOrder(evidence, line, match, maker);
}
