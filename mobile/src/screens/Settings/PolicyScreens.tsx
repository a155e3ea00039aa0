import type { ReactNode } from 'react';
import { COMMUNITY_RULES, PRIVACY_TERMS } from '../Policies/policies';
import { PolicyScreen } from '../Policies/PolicyScreen';

export function CommunityRulesScreen(): ReactNode {
  return <PolicyScreen policy={COMMUNITY_RULES} />;
}

export function PrivacyTermsScreen(): ReactNode {
  return <PolicyScreen policy={PRIVACY_TERMS} />;
}
