export function selectAllText(field: HTMLInputElement) {
  field.focus();
  field.select();
}
