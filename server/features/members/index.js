export {createMember} from './create.js';
export {memberColumns, memberFields, memberSchema, toMember} from './shape.js';
