export const watchlists = {
	watchlists: {
		emptyTitle: 'No watchlists yet',
		emptyText:
			'A watchlist keeps the values that you check often on one screen.',
		create: 'New watchlist',
		editTitle: 'Edit watchlist',
		detail_one: '1 item · {{profile}}',
		detail_other: '{{count}} items · {{profile}}',
		deleteText: 'Its items are deleted with it.',
		deleteAction: 'Delete watchlist',
		noItemsTitle: 'Nothing watched yet',
		noItemsText: 'Add an address here, or tap a value under Registers.',
		addItem: 'Add item',
		editItem: 'Edit item',
		label: 'Label',
		addTo: 'Add to watchlist',
		added: 'Added {{address}} to {{name}}',
		newName: 'New watchlist’s name',
		createAndAdd: 'Create and add',
	},
	watchItems: {
		deleteText: 'Only the watchlist changes, not the PLC.',
		deleteAction: 'Remove item',
	},
};
