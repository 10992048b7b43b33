import { fromOwnFood } from '@tracker/core/food/entries';
import { BLANK_LABEL, typedLabelOf, withPortionsOf } from '@tracker/core/food/packetLabel';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { goBack } from '@/lib/navigation';
import { newId } from '@/lib/newId';
import { put, recordsOf, saveRecords } from '@/store/records';
import { showFailure } from '@/store/toast';
import { deleteWithUndo } from '@/store/undo';
import { LabelForm } from './LabelForm';

const leave = () => goBack('/food/own');

export function OwnFoodEditor() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const [own] = useState(() => recordsOf('ownFood').get(id));
  return (
    <LabelForm
      title={own ? 'Edit food' : 'New food'}
      initial={own ? typedLabelOf(fromOwnFood(own), own.labelStyle) : BLANK_LABEL}
      notice={own && <Notice message="Entries already in your diary keep their numbers." />}
      action={
        own && (
          <IconButton
            icon="trash-outline"
            tone="bad"
            label="Delete food"
            onPress={() => deleteWithUndo('ownFood', own, own.name).then(leave, showFailure)}
          />
        )
      }
      onSave={async (label) => {
        const food = own ? { ...own, ...withPortionsOf(own, label) } : { ...label, id: newId() };
        await saveRecords([put('ownFood', food)]);
        leave();
      }}
    />
  );
}
