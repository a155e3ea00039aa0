import { Avatar } from '@/components/Avatar';
import { CheckRow } from '@/components/CheckRow';
import { PickerField } from '@/components/forms/PickerField';
import { IconButton } from '@/components/IconButton';
import { SPACING } from '@/theme/layout';
import { isAssignable, type GroupMember } from '@crewfolk/contract/groups';
import type { PersonSummary } from '@crewfolk/contract/people';
import type { TaskFields } from '@crewfolk/contract/tasks';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { getAssigneeName, getMemberName } from './labels';

interface Props {
  members: GroupMember[];
  /** The task's assignee before this edit, who may no longer be a member. */
  savedAssignee: PersonSummary | null;
}

/** Bound to the form field `assigneeId`. It lists the members only while it is expanded. */
export function AssigneeField({ members, savedAssignee }: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<TaskFields, 'assigneeId'>({ name: 'assigneeId' });
  const people = members
    .filter(isAssignable)
    .map(({ person }) => person)
    .sort((first, second) => first.displayName.localeCompare(second.displayName));

  function selectAssignee(assigneeId: string | null): void {
    onChange(assigneeId);
    setIsExpanded(false);
  }

  function toggleOptions(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  const clearButton = (
    <IconButton
      variant="plain"
      icon="close-circle"
      label="Clear assignee"
      onPress={() => selectAssignee(null)}
    />
  );

  return (
    <PickerField
      label="Assignee"
      error={error?.message}
      icon="person-outline"
      valueText={value && getAssigneeName({ assigneeId: value, assignee: savedAssignee }, members)}
      placeholder="Unassigned"
      onPress={toggleOptions}
      trailing={value !== null && clearButton}
      isExpanded={isExpanded}
    >
      <View role="radiogroup" aria-label="Members" style={styles.options}>
        {people.map((person) => (
          <CheckRow
            key={person.id}
            role="radio"
            title={getMemberName(person, members)}
            leading={<Avatar person={person} size={32} />}
            isChecked={person.id === value}
            onPress={() => selectAssignee(person.id)}
          />
        ))}
      </View>
    </PickerField>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
});
