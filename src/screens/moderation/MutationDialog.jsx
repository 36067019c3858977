export {MutationDialog as default} from '../../components';
