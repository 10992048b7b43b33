import { BARCODE_MESSAGES, readBarcode, typedBarcode } from '@tracker/core/food/barcode';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useIsCramped } from '@/hooks/useIsCramped';

export function TypedCode({ onCode }: { onCode: (code: string) => Promise<void> | undefined }) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [isLookingUp, setLookingUp] = useState(false);
  const isCramped = useIsCramped();

  async function submit() {
    const reading = readBarcode(text);
    if (!('keys' in reading)) return setError(BARCODE_MESSAGES[reading.kind]);
    setLookingUp(true);
    await onCode(typedBarcode(reading.keys));
    setLookingUp(false);
  }

  return (
    <Row gap="sm" align="flex-start">
      <TextField
        label="Barcode digits"
        hideLabel
        grow
        icon={isCramped ? undefined : 'keypad-outline'}
        placeholder="Or type the code"
        inputMode="numeric"
        autoComplete="off"
        value={text}
        error={error}
        hint={isLookingUp ? 'Looking for this code…' : undefined}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
        onSubmitEditing={submit}
      />
      <Button label="Look up" look="wash" busy={isLookingUp} onPress={submit} />
    </Row>
  );
}
