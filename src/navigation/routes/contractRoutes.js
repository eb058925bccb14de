import ContractFormScreen from '../../screens/contracts/ContractFormScreen';
import PaperSigningScreen from '../../screens/contracts/PaperSigningScreen';

export const CONTRACT_ROUTES = [
  {
    name: 'ContractForm',
    component: ContractFormScreen,
    path: 'houses/:houseId/contract/:contractId?',
    titleKey: 'contracts.formTitle',
  },
  {
    name: 'PaperSigning',
    component: PaperSigningScreen,
    path: 'contracts/:contractId/paper-signing',
    titleKey: 'paperSigning.title',
  },
];
