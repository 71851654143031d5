package invariants_test

// violationQueries select, for each invariant, the ids of the rows that violate it.
var violationQueries = map[string]string{
	"a selected request has exactly one booking, of its selected offer, and any other request has none": `
		SELECT id FROM trip_requests
		WHERE ARRAY(SELECT offer_id FROM bookings WHERE request_id = trip_requests.id)
			<> CASE WHEN status = 'selected' THEN ARRAY[selected_offer_id] ELSE '{}' END`,

	"an agency has at most one live offer per target": `
		SELECT target_id FROM offers WHERE status IN ('active', 'revised')
		GROUP BY target_id, agency_id HAVING count(*) > 1`,

	"only a verified agency has live offers": `
		SELECT offers.id FROM offers JOIN agencies ON agencies.id = agency_id
		WHERE offers.status IN ('active', 'revised') AND agencies.status <> 'verified'`,

	"a selected, cancelled or expired private request has no live offer": `
		SELECT offers.id FROM offers JOIN trip_requests ON trip_requests.id = request_id
		WHERE offers.status IN ('active', 'revised') AND trip_requests.status NOT IN ('open', 'closed')`,

	"no offer is submitted or revised at or after windowEndsAt": `
		SELECT offers.id FROM offers JOIN market_items ON market_items.id = target_id
		WHERE offers.created_at >= window_ends_at OR offers.status = 'revised' AND updated_at >= window_ends_at`,

	"a pool's counts equal its rows": `
		SELECT pools.id FROM pools
		LEFT JOIN trip_requests ON pool_id = pools.id AND trip_requests.status <> 'cancelled'
		GROUP BY pools.id
		HAVING member_count <> count(trip_requests.id) OR seat_count <> coalesce(sum(adults + children), 0)`,

	"a booking's history holds only permitted transitions, and ends in its status": `
		SELECT id FROM bookings
		WHERE (status, (
			SELECT coalesce(string_agg(type || ' by ' || actor_role, ', ' ORDER BY sequence), '')
			FROM timeline_entries WHERE booking_id = bookings.id AND type IN ('paid', 'ticketed', 'cancelled')
		)) NOT IN (VALUES
			('awaiting_payment', ''),
			('paid', 'paid by agent'),
			('ticketed', 'paid by agent, ticketed by agent'),
			('cancelled', 'cancelled by traveller'),
			('cancelled', 'cancelled by agent'),
			('cancelled', 'paid by agent, cancelled by traveller'),
			('cancelled', 'paid by agent, cancelled by agent'),
			('cancelled', 'paid by agent, ticketed by agent, cancelled by agent'))`,

	"a deleted traveller has no open request": `
		SELECT trip_requests.id FROM trip_requests JOIN users ON users.id = traveller_id
		WHERE status = 'open' AND window_ends_at > deletion_requested_at`,

	"a deleted user has no unpaid booking": `
		SELECT bookings.id FROM bookings JOIN users ON users.id IN (traveller_id, agent_id)
		WHERE status = 'awaiting_payment' AND deletion_requested_at IS NOT NULL`,
}
