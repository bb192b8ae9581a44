import AccountScreen from '../../screens/account/AccountScreen';
import BrandFormScreen from '../../screens/brandForm/BrandFormScreen';
import BrandsScreen from '../../screens/brands/BrandsScreen';
import OnboardingScreen from '../../screens/onboarding/OnboardingScreen';
import PlanScreen from '../../screens/plan/PlanScreen';
import SettingsScreen from '../../screens/settings/SettingsScreen';
import type {AreaRoutes} from '../areaRoutes';

export const accountRoutes: AreaRoutes = {
  screens: {
    Onboarding: {component: OnboardingScreen},
    Settings: {component: SettingsScreen},
    Brands: {component: BrandsScreen},
    BrandForm: {component: BrandFormScreen},
    Plan: {component: PlanScreen},
    Account: {component: AccountScreen},
  },
};
