// A browser's database worker stays broken until the page loads again.
export const startAgain = () => location.reload();
