import IdeasScreen from '../../screens/ideas/IdeasScreen';
import PostEditorScreen from '../../screens/postEditor/PostEditorScreen';
import type {AreaRoutes} from '../areaRoutes';

export const editorRoutes: AreaRoutes = {
  tabs: {Ideas: {component: IdeasScreen}},
  screens: {PostEditor: {component: PostEditorScreen}},
};
