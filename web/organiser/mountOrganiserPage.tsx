import {
  OrganiserPage,
  type OrganiserPageProps,
} from '@/web/organiser/OrganiserPage';
import { mountPage } from '@/web/shared/mountPage';

import '@/web/organiser/organiser.css';

export function mountOrganiserPage(props: OrganiserPageProps): void {
  mountPage(<OrganiserPage {...props} />);
}
