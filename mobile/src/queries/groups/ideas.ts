import { Resource } from '@/api/resource';
import { ideaRoutes } from '@crewfolk/contract/ideas';
import { groups } from './groups';

const ideas = new Resource({ isLive: true, changesOn: ['ideas:changed'], dependsOn: [groups] });

export const useIdeas = ideas.definePagedQuery(ideaRoutes.list);

export const updateIdea = ideas.defineMutation(ideaRoutes.update);
export const createIdea = ideas.defineCreation(ideaRoutes.create, {
  updateRecord: (idea, input) => updateIdea({ ...input, ideaId: idea.id }),
});
export const setIdeaPinned = ideas.defineMutation(ideaRoutes.setPinned);
export const deleteIdea = ideas.defineMutation(ideaRoutes.delete);
