const xpToReach = (level: number) => 50 * level * (level - 1);

export const levelFor = (totalXp: number) => Math.floor((1 + Math.sqrt(1 + totalXp / 12.5)) / 2);

export function levelProgress(totalXp: number) {
  const level = levelFor(totalXp);
  return { level, earned: totalXp - xpToReach(level), needed: 100 * level };
}
