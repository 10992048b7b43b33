import { BARCODE_MESSAGES, readBarcode } from '@tracker/core/food/barcode';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import type { ValidReading } from '@/lib/barcodeSession';

export function TypedCode({ onCode }: { onCode: (reading: ValidReading, text: string) => void }) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function submit() {
    const reading = readBarcode(text);
    if ('keys' in reading) onCode(reading, text);
    else setError(BARCODE_MESSAGES[reading.kind]);
  }

  return (
    <Row gap="sm" align="flex-start">
      <TextField
        label="Barcode digits"
        hideLabel
        grow
        icon="keypad-outline"
        placeholder="Or type the code"
        inputMode="numeric"
        autoComplete="off"
        value={text}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
        onSubmitEditing={submit}
      />
      <Button label="Look up" look="wash" onPress={submit} />
    </Row>
  );
}
