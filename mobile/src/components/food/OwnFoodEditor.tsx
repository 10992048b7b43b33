import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { LabelForm } from '@/components/label/LabelForm';
import { Notice } from '@/components/ui/Notice';
import { goBack } from '@/lib/navigation';
import { recordsOf, saveRecords } from '@/store/records';

const leave = () => goBack('/food/own');

export function OwnFoodEditor() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const [own] = useState(() => recordsOf('ownFood').get(id));
  return (
    <LabelForm
      title={own ? 'Edit food' : 'New food'}
      start={{ own }}
      notice={own && <Notice message="Entries already in your diary keep their numbers." />}
      onSave={({ edits }) => saveRecords(edits).then(leave)}
      onDeleted={leave}
    />
  );
}
