def test_json_response_may_not_be_cached(create_client, owner):
    assert create_client(owner).get("/me").cache_control.no_store
