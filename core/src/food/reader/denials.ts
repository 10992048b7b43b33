// What a line says that a food was without: "no cheese", "without the bun".
import type { NameMatch } from './nameMatch';
import { ROLE } from './nameRoles';
import type { WordKind } from './reading';
import type { Line } from './senses';
import { isDenial, type Token } from './tokens';

const BOND_OF_ONE_NAME = 1.2;

/** A denial covers one food: the toast of "coffee no milk toast" was eaten. */
export function endDenials(
  tokens: Token[],
  kinds: Map<string, WordKind>,
  bonds: Map<string, number>,
) {
  tokens.forEach((token, at) => {
    const before = tokens[at - 1];
    if (!token.isDenied || !before) return;
    const areFoods = [before, token].every(({ spelling }) => kinds.get(spelling) === 'food');
    const isOneName = (bonds.get(`${before.word} ${token.word}`) ?? 0) > BOND_OF_ONE_NAME;
    token.isDenied = isDenial(before) && (!areFoods || isOneName);
  });
}

/** The tokens of a denial that follows a name, if the food has that very thing. */
export function ignoredDenial({ tokens, senses }: Line, { last, roles, asked }: NameMatch) {
  const first = last + (/^(?:,|with|but)$/.test(tokens[last + 1]?.word ?? '') ? 2 : 1);
  const isHad = (word: string) => roles.get(word)! < ROLE.plain && !asked.has(word);
  for (let at = first; isDenial(tokens[at]); at++) {
    if (tokens[at]!.isDenied && senses[at]!.some(({ meant }) => meant.every(isHad))) {
      return { first, last: at };
    }
  }
}
