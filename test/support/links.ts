export const tokenOf = ({link}: {link: string}) => link.split('#')[1];
