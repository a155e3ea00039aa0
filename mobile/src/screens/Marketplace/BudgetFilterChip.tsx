import { Button } from '@/components/Button';
import { FilterChip } from '@/components/FilterChips';
import { FormDialog } from '@/components/overlays/FormDialog';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { closeDialog, openDialog } from '@/store/dialogStore';
import { DEFAULT_CURRENCY } from '@crewfolk/contract/currencies';
import { budgetSchema, type Budget } from '@crewfolk/contract/marketplace';
import { formatRateRange } from '@crewfolk/contract/rates';
import type { ReactNode } from 'react';
import { RateFields } from './RateFields';

interface Props {
  /** `currency` is set only while the filter applies. */
  budget: Budget;
  onChange: (budget: Budget) => void;
}

const NO_BUDGET: Budget = { budgetMin: undefined, budgetMax: undefined, currency: undefined };

function BudgetDialog({ budget, onChange }: Props): ReactNode {
  function applyBudget(newBudget: Budget): void {
    closeDialog();
    onChange(newBudget.budgetMin === null && newBudget.budgetMax === null ? NO_BUDGET : newBudget);
  }
  const { form, submitForm } = useSchemaForm({
    schema: budgetSchema,
    defaultValues: {
      budgetMin: String(budget.budgetMin ?? ''),
      budgetMax: String(budget.budgetMax ?? ''),
      currency: budget.currency ?? DEFAULT_CURRENCY,
    },
    subject: 'Your budget',
    onSubmit: (newBudget) => Promise.resolve(applyBudget(newBudget)),
  });

  return (
    <FormDialog title="Filter by budget" form={form} submitLabel="Apply" onSubmit={submitForm}>
      <RateFields noun="budget" />
      {budget.currency && <Button variant="text" label="Any budget" onPress={() => applyBudget(NO_BUDGET)} />}
    </FormDialog>
  );
}

export function BudgetFilterChip(props: Props): ReactNode {
  const { budgetMin = null, budgetMax = null, currency } = props.budget;
  return (
    <FilterChip
      name="Budget"
      valueLabel={currency && formatRateRange({ rateMin: budgetMin, rateMax: budgetMax, currency })}
      onPress={() => openDialog(<BudgetDialog {...props} />)}
    />
  );
}
