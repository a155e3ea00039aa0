// Loading a resource subscribes it to its socket events and registers its offline routes.
import './chat/threads';
import './connections/lists';
import './events';
import './groups/ideas';
import './groups/invitations';
import './groups/tasks';
import './instagram';
import './marketplace';
import './notifications';
import './profiles';
import './shortlists';
